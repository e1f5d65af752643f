export const tabs = {
  home: "Главная",
  sections: "Разделы",
  favorites: "Избранное",
  profile: "Профиль",
  write: "Написать статью",
  withUnread: "{{tab}}, {{unread}} не прочитано",
};
