import escapeHtml from "escape-html";

/** HTML that is safe as it stands. Only `markup` and `trusted` make it. */
export interface Markup {
  html: string;
}

export type Content = Markup | string | number | false | null | undefined | Content[];

function render(content: Content): string {
  if (content === null || content === undefined || content === false) return "";
  if (Array.isArray(content)) return content.map(render).join("");
  return typeof content === "object" ? content.html : escapeHtml(String(content));
}

/** Escapes everything put into it, so the user's text can't become tags by oversight. */
export function markup(strings: TemplateStringsArray, ...contents: Content[]): Markup {
  return { html: strings.reduce((html, next, index) => html + render(contents[index - 1]) + next) };
}

/** For the app's own constants only. */
export function trusted(html: string): Markup {
  return { html };
}
