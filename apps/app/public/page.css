html {
  color-scheme: light dark;
  background: light-dark(#e2e8f0, #0f172a);
  height: 100%;
  overflow: hidden;
  overscroll-behavior: none;
}
/* The part of the page that a keyboard leaves in sight. Dialogs are placed within it. */
body {
  position: fixed;
  top: var(--shown-top, 0);
  width: 100%;
  height: var(--shown-height, 100%);
  contain: layout paint;
}
#root {
  display: flex;
  height: 100%;
}
* {
  scrollbar-width: thin;
  scrollbar-color: #80808066 transparent;
  -webkit-tap-highlight-color: transparent;
}
:focus-visible {
  outline: 2px solid var(--action, #4f46e5);
  outline-offset: 1px;
}
input:focus-visible,
textarea:focus-visible,
[role="dialog"]:focus-visible {
  outline: none;
}
textarea {
  field-sizing: content;
}
/* A screen under another keeps its layout, or its list would lose its place. */
[inert][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
/* The timeline keeps its own rows still, and a browser must not correct it. */
[data-testid="timeline"] {
  overflow-anchor: none;
  overscroll-behavior: contain;
}
