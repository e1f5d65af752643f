/** The languages that `@tenvotes/contract/highlight` colours, with their other names. */
const ALIASES = {
  c: "h",
  cpp: "c++ cc cxx hpp",
  csharp: "c# cs",
  css: "scss less",
  diff: "patch",
  dockerfile: "docker",
  go: "golang",
  haskell: "hs",
  html: "htm vue svelte",
  java: "",
  javascript: "js jsx mjs cjs node",
  json: "jsonc json5",
  kotlin: "kt kts",
  lua: "",
  php: "",
  python: "py python3",
  ruby: "rb",
  rust: "rs",
  shell: "sh bash zsh console shell-session",
  sql: "mysql postgres postgresql sqlite",
  swift: "",
  toml: "",
  typescript: "ts tsx",
  xml: "svg",
  yaml: "yml",
};

export type CodeLanguage = keyof typeof ALIASES;

export const CODE_LANGUAGES = Object.keys(ALIASES) as CodeLanguage[];

/** The language that a fence names, as in `js`, `Rust,ignore` or `py title="a.py"`, if it is one that is coloured. */
export function codeLanguageOf(fenceInfo: string): CodeLanguage | undefined {
  const name = /^\s*([\w+#-]+)/.exec(fenceInfo)?.[1]?.toLowerCase();
  if (!name) return undefined;
  return CODE_LANGUAGES.find((language) => language === name || ALIASES[language].split(" ").includes(name));
}
