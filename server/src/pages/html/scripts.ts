import { hash } from "node:crypto";

import { SERVED_PAGE, SESSION_KEY } from "@tenvotes/contract";

/** Runs before anything is drawn. A member's `/` is Home, so the guests' list is kept from them. */
export const HIDE_GUESTS_LIST = `try{if(localStorage.getItem("${SESSION_KEY}"))document.documentElement.className="member"}catch{}`;

/**
 * An id is also a global name, so a heading such as "Expo" or "Process" would break the app's libraries. A named anchor
 * takes the same links, and is no global.
 */
const IDS_TO_ANCHORS = `for(const e of page.querySelectorAll("[id]")){e.prepend(Object.assign(document.createElement("a"),{name:e.id}));e.removeAttribute("id")}`;

/** The app must not take over under a finger, and hears nothing of a touch that began before it. */
const MARK_TOUCHES = `for(const type of["touchstart","touchend","touchcancel"])page.addEventListener(type,e=>page.toggleAttribute("data-held",e.touches.length>0),{passive:true});`;

/** After the first paint, which it would delay. A deferred script would also keep the browser from a linked heading. */
const LOAD_APP = `requestAnimationFrame(()=>setTimeout(()=>{for(const src of sources)document.body.append(Object.assign(document.createElement("script"),{src,async:false}))}))`;

/** Ends the page. Its element's `data-app` has the addresses of the app's scripts. */
export const START_APP = `{const page=document.querySelector("${SERVED_PAGE.content}"),sources=document.currentScript.dataset.app.split(" ");${IDS_TO_ANCHORS}${MARK_TOUCHES}${LOAD_APP}}`;

/** For the content security policy, which allows no other inline script. */
export const SCRIPT_SOURCES = [HIDE_GUESTS_LIST, START_APP].map(
  (script) => `'sha256-${hash("sha256", script, "base64")}'`,
);
