export const tabs = {
  home: "Home",
  sections: "Sections",
  favorites: "Favorites",
  profile: "Profile",
  write: "Write an article",
  withUnread: "{{tab}}, {{unread}} unread",
};
