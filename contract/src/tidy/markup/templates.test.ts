import { describe, expect, test } from "vitest";

import { tidyBody, tidyPost } from "../testing/tidy-body";

const WATCH = "<https://www.youtube.com/watch?v=abc>";

describe.each(
  Object.entries({
    Jekyll: [
      [
        "{% highlight ruby linenos %}\ndef a\n\n    `b` <i>\nend\n{% endhighlight %}",
        "```ruby\ndef a\n\n    `b` <i>\nend\n```",
      ],
      [
        "1. Run\n\n   {% highlight sh %}\n   make\n   {% endhighlight %}\n2. Go",
        "1. Run\n\n   ```sh\n   make\n   ```\n2. Go",
      ],
      ["{% highlight html %}\n{% raw %}\n{{ a }}\n{% endraw %}\n{% endhighlight %}", "```html\n{{ a }}\n```"],
      ["{% raw %}\n```\n{{ a }}\n```\n{% endraw %}", "```\n{{ a }}\n```"],
      ["Write {% raw %}{% if a %}{% endraw %} there", "Write `{% if a %}` there"],
      ["[a]({{ site.baseurl }}{% post_url 2020-01-05-a %}#b)", "[a](/_posts/2020-01-05-a.md#b)"],
      ["[a]({% link _posts/a.md %}) ![b]({{site.url}}/b.png)", "[a](/_posts/a.md) ![b](/b.png)"],
      ['<img src="{{ "img/a.png" | relative_url }}" alt="A">', "![A](/img/a.png)"],
      ["On {{ page.date | date_to_string }}{{ site.unknown }}.", "On 2020-01-05."],
      ["a\n\n{% comment %}\nnote\n{% endcomment %}\n\n{% if x %}b{% endif %}", "a\n\nb"],
      ['{% include figure.html image="/a.png" caption="A cat" %}', "![](/a.png)\n\n*A cat*"],
      ['{% include youtube.html id="abc" %}', WATCH],
      ['* TOC\n{:toc}\n\nText\n{: .lead}\n\n[a](b){:target="_blank"}', "Text\n\n[a](b)"],
    ],
    "dev.to": [
      ["{% youtube abc %}", WATCH],
      ["{% embed https://e.org/a?b=c %}", "<https://e.org/a?b=c>"],
      [
        "{% github ann/tea no-readme %}\n{% twitter 123 %}",
        "<https://github.com/ann/tea>\n<https://twitter.com/i/status/123>",
      ],
      ["{% link ann/my-post-4k %}", "<https://dev.to/ann/my-post-4k>"],
      ["{% details Why not? %}\nBecause.\n{% enddetails %}", "**Why not?**\n\nBecause."],
      ["{% cta https://e.org %} Join us {% endcta %}", "[Join us](https://e.org)"],
    ],
    Hugo: [
      ['{{< highlight go "linenos=table" >}}\na := 1\n{{< /highlight >}}', "```go\na := 1\n```"],
      ['{{< figure src="a.png" alt="A" caption="A *cat*" link="https://e.org" >}}', "![A](a.png)\n\nA *cat*"],
      ['[a]({{< ref "post/a.md#b" >}}) [c]({{< relref c >}})', "[a](post/a.md#b) [c](c)"],
      ['{{< youtube id="abc" >}}\n\n{{< gist ann 12ab >}}', `${WATCH}\n\n<https://gist.github.com/ann/12ab>`],
      ['{{< tweet user="ann" id="123" >}}', "<https://twitter.com/ann/status/123>"],
      ['{{% notice title="Mind this" %}}\nIt is **hot**.\n{{% /notice %}}', "> **Mind this**\n>\n> It is **hot**."],
      ["Up **{{< delta >}}** today", "Up today"],
      ["Use {{</* figure src=a */>}} here", "Use `{{< figure src=a >}}` here"],
      ["See [it](#own).\n\n## The End {#own}", "See [it](#the-end).\n\n## The End"],
    ],
    Zola: [
      ['{{ youtube(id="abc", autoplay=true) }}', WATCH],
      ['{% quote(author="Ann") %}\nTea first.\n{% end %}', "> Tea first.\n>\n> — Ann"],
      ["[a](@/blog/a.md#b)\n\n{# a note #}", "[a](/blog/a.md#b)"],
    ],
    MDX: [
      [
        'import cat from "./cat.png"\nimport {\n  A,\n} from "../a";\n\n<img src={cat} alt="Cat" />',
        "![Cat](./cat.png)",
      ],
      ['export const meta = {\n  a: 1,\n}\n\n<Image src={require("./a.png")} style={{ a: 1 }} />', "![](./a.png)"],
      ['<YouTube videoId="abc" />\n\n{/* note */}\n\n<Chart data={[1, 2]} />', WATCH],
      ['A <Link to="/b">page</Link> and <Em>more</Em>.', "A [page](/b) and more."],
      [
        '<Tabs>\n  <Tab label="Go">\n    Run it:\n\n    ```go\n    a()\n\n      b()\n    ```\n  </Tab>\n</Tabs>',
        "**Go**\n\nRun it:\n\n```go\na()\n\n  b()\n```",
      ],
    ],
    admonitions: [
      [":::tip[Try this]\nStir.\n:::", "> **Try this**\n>\n> Stir."],
      ['!!! warning "Hot"\n\n    Let it cool.\n\nGo on.', "**Hot**\n\nLet it cool.\n\nGo on."],
      ["> [!NOTE]\n> Stir.", "> **Note**  \n> Stir."],
    ],
  }),
)("%s", (_, cases) => {
  test.each(cases)("%j", (source, tidied) => {
    expect(tidyPost(source)).toBe(tidied);
  });
});

test("without front matter, an import goes only if the text uses it", () => {
  expect(tidyBody('import Note from "./note"\n\n<Note>Hi</Note>')).toBe("> Hi");
  expect(tidyBody('Begin with\n\nimport React from "react"')).toContain("import React");
});
