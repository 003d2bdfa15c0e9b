html {
  color-scheme: light dark;
  background: #e2e8f0;
  height: 100%;
  overflow: hidden;
  overscroll-behavior: none;
}
@media (prefers-color-scheme: dark) {
  html {
    background: #0f172a;
  }
}
/* The part of the page that a keyboard leaves in sight. Dialogs are placed within it. */
body {
  position: fixed;
  margin: 0;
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
/* Shown instead of the app, in the first screen's colours. */
.obstacle:not([hidden]) {
  position: fixed;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  padding: 24px;
  background: #000;
  color: #94a3b8;
  font:
    16px/1.5 system-ui,
    sans-serif;
  text-align: center;
}
.obstacle > * {
  max-width: 400px;
  margin: 6px 0;
}
.obstacle h1 {
  color: #f1f5f9;
  font-size: 24px;
  line-height: 1.25;
}
.obstacle button {
  margin-top: 18px;
  padding: 12px 32px;
  border: 0;
  border-radius: 8px;
  background: #f1f5f9;
  color: #0f172a;
  font: inherit;
  font-weight: 600;
}
.obstacle button:active {
  opacity: 0.7;
}
