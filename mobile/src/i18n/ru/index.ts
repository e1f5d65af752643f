import { account } from "./account";
import { article } from "./article";
import { comments } from "./comments";
import { common } from "./common";
import { drafts } from "./drafts";
import { editor } from "./editor";
import { exporting } from "./export";
import { feed } from "./feed";
import { home } from "./home";
import { mentions } from "./mentions";
import { moderation } from "./moderation";
import { profile } from "./profile";
import { rules } from "./rules";
import { search } from "./search";
import { settings } from "./settings";
import { tabs } from "./tabs";

export const ru = {
  account,
  article,
  comments,
  common,
  drafts,
  editor,
  exporting,
  feed,
  home,
  mentions,
  moderation,
  profile,
  rules,
  search,
  settings,
  tabs,
};
