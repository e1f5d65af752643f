export const rules = {
  title: "Community rules",
  topicsTitle: "Write about anything",
  topics: "Any subject is welcome, as long as it breaks no rules and does not disturb others. Spam is not welcome.",
  paceTitle: "Take your time",
  pace: "You can publish once every 10 minutes and comment once a minute. An author can delete comments on their own articles.",
  votesTitle: "Ten votes a day",
  votes:
    "All ten may go to one article, but only one to a comment, and none to your own. Votes are final, and new ones come at midnight UTC.",
  bansTitle: "Breaking the rules",
  bans: "Report what breaks the rules. A moderator can remove it and ban its author for one day. A banned person can still read.",
};
