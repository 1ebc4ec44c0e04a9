import type { Topic } from "../../data/types";
import { type Content, type Markup, markup } from "./markup";

export function tableRow(cells: Content[]): Markup {
  return markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`;
}

/** `layout` is the class that gives the columns their widths and alignment. */
export function table(layout: string, headings: Content[], rows: Content): Markup {
  const head = headings.map((heading) => markup`<th>${heading}</th>`);
  return markup`<table class="${layout}"><thead><tr>${head}</tr></thead><tbody>${rows}</tbody></table>`;
}

export function section(title: string, content: Content): Markup {
  return markup`<h2>${title}</h2>${content}`;
}

export function topicName({ name, color }: Topic): Markup {
  return markup`<span class="topic"><i style="border-color:${color}"></i><bdi>${name}</bdi></span>`;
}
