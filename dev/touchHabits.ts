// What a phone does by itself, and a browser doesn't.

// A tap that is thrown away leaves the focus where it is.
addEventListener(
  "mousedown",
  (event) => {
    if ((event.target as Element).id === "tap-shield") event.preventDefault();
  },
  true,
);

// The space bar presses any control, not only a button.
addEventListener("keydown", (event) => {
  const control = event.target as HTMLElement;
  if (event.key !== " " || !["radio", "checkbox", "switch", "tab"].includes(control.role ?? ""))
    return;
  event.preventDefault();
  control.click();
});
