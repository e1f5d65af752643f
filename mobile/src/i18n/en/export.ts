export const exporting = {
  title: "Your data",
  about:
    "A zip file with your articles in markdown, their pictures, and your comments, follows, favorites and settings. You can export {{times}} times an hour.",
  start: "Export",
  progress: "Downloading: {{size}} MB",
  done: "Your export is downloaded.",
};
