import { extractText, getDocumentProxy } from "unpdf";

/** Prints a report as a phone's web view would, and reads each page's text back. */
export async function printReport(browser, html, path?) {
  const page = await browser.newPage();
  const requests = [];
  page.on("request", (request) => requests.push(request.url()));
  await page.setContent(html);
  const bytes = await page.pdf({ preferCSSPageSize: true, path });
  await page.close();

  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const { text: pages } = await extractText(pdf);
  const size = (await pdf.getPage(1)).view.slice(2).map(Math.round);
  return { pages, size, requests, text: pages.join("\n") };
}
