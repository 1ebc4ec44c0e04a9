:root {
  --ground: light-dark(#eeeeee, #171412);
  --desk: light-dark(#dedad7, #0c0a09);
  --fill: light-dark(#fafaf9, #24201d);
  --edge: light-dark(#c9c4c0, #3a3531);
  --ink: light-dark(#0c0a09, #e7e2dc);
  --quiet: light-dark(#57534d, #a8a29e);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body {
  background: var(--ground);
  color: var(--ink);
  font:
    14px/20px Geist-Regular,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 48px;
}

/* What a phone does by itself. */
* {
  scrollbar-width: none;
}
textarea {
  field-sizing: content;
}
[role="dialog"] h2 {
  outline: none;
}

/* A tap's place is given in the window, which the app fills only on a phone. */
#tap-shield {
  position: fixed;
}

/* A covered screen must keep its size, or FlashList sees no end to its room and mounts every row. */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* Without a GPU, Chromium draws the sortable list's transparent shadow in black. */
[style*="drop-shadow"] {
  filter: none !important;
}

.phone {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: clip;
}
.panel {
  display: none;
  flex-direction: column;
  gap: 10px;
  width: 250px;
}

@media (min-width: 900px) {
  body {
    background: var(--desk);
  }
  .phone {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 44px;
    outline: 1px solid var(--edge);
  }
  .panel {
    display: flex;
  }
}

.panel h2 {
  margin: 0;
  font:
    12px/16px GeistMono-Regular,
    monospace;
  letter-spacing: 1.2px;
  text-transform: uppercase;
  color: var(--quiet);
}
.panel p {
  margin: 0;
  color: var(--quiet);
}
.panel label {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 32px;
}
.panel input {
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--ink);
}
.panel button,
.picker {
  box-sizing: border-box;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--edge);
  border-radius: 22px;
  background: var(--fill);
  color: var(--ink);
}
.panel button {
  font:
    15px/20px Geist-Medium,
    sans-serif;
  cursor: pointer;
}
.picker {
  width: calc(100% - 32px);
  margin: 0 16px 12px;
  font:
    16px/24px GeistMono-Regular,
    monospace;
}

.paper {
  height: 340px;
  overflow: hidden;
  border-radius: 16px;
  background: white;
}
.paper iframe {
  box-sizing: border-box;
  width: 250%;
  height: 250%;
  padding: 40px 50px 0;
  border: 0;
  transform: scale(0.4);
  transform-origin: 0 0;
  color-scheme: light;
}
