import { Parser } from "htmlparser2";

const BLOCK_TAG = /^(?:p|div|br|li|ul|ol|dd|dt|tr|td|th|h[1-6])$/;
const HIDDEN_TAG = /^(?:style|script)$/;

/** Returns the visible text of `html`, one line per block element, with whitespace collapsed. */
export function extractTextLines(html: string): string[] {
  let text = "";
  let isHidden = false;
  const parser = new Parser({
    onopentagname(name) {
      isHidden = HIDDEN_TAG.test(name);
      if (BLOCK_TAG.test(name)) text += "\n";
    },
    onclosetag(name) {
      isHidden = false;
      if (BLOCK_TAG.test(name)) text += "\n";
    },
    ontext(chunk) {
      if (!isHidden) text += chunk;
    },
  });
  parser.end(html);
  return text
    .split("\n")
    .map(line => line.replace(/\s+/g, " ").trim())
    .filter(line => line !== "");
}
