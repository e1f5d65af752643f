export { fieldValues } from "./fields";
export { type FrontMatter, readFrontMatter } from "./front-matter";
export {
  CHANGE_KINDS,
  type ChangeKind,
  PROBLEM_KINDS,
  type ProblemKind,
  type TidyChange,
  type TidyProblem,
} from "./report";
export { type Link, type LinkRewrite, listLinks, rewriteLinks } from "./rewrite-links";
export { tidy, type TidyInput, type TidyResult } from "./tidy";
