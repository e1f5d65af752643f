export const mentions = {
  title: "Notifications",
  count_one: "{{count}} mention",
  count_other: "{{count}} mentions",
  arrived: "New mention from {{name}}",
  guest: "Sign in to see who mentions you.",
  emptyTitle: "No mentions yet",
  empty: "When someone writes your @name in a comment, it shows here and on Home.",
  unread: "New",
  where: "In “{{title}}”",
  markAllRead: "Mark all read",
  mute: "Mute {{name}}",
  muteTitle: "Mute {{name}}?",
  muteText:
    "Their later mentions will bring no notification and no email. They are not told. You can unmute them in Settings.",
  muteAction: "Mute",
  muted: "{{name}} is muted",
};
