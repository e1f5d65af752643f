import { hash } from "node:crypto";

import { SESSION_KEY } from "@tenvotes/contract";

/** Runs before anything is drawn. A member's `/` is Home, so the guests' list is kept from them. */
export const HIDE_GUESTS_LIST = `try{if(localStorage.getItem("${SESSION_KEY}"))document.documentElement.className="member"}catch{}`;

/**
 * Runs before the app. An id is also a global name, so a heading such as "Expo" or "Process" would break the app's
 * libraries. A named anchor takes the same links, and is no global.
 */
export const IDS_TO_ANCHORS = `for(const e of document.querySelectorAll(".served [id]")){const a=document.createElement("a");a.name=e.id;e.prepend(a);e.removeAttribute("id")}`;

/** For the content security policy, which allows no other inline script. */
export const SCRIPT_SOURCES = [HIDE_GUESTS_LIST, IDS_TO_ANCHORS].map(
  (script) => `'sha256-${hash("sha256", script, "base64")}'`,
);
