import { fileURLToPath } from "node:url";
import { COLORS, getContentColorName } from "@aflos/rules/colors";
import { Eta } from "eta";

const eta = new Eta({ views: fileURLToPath(new URL("templates", import.meta.url)), cache: true });

const EMPTY_CONTENT = { paragraphs: [], details: [], footerLinks: [] };

function formatLink({ label, url }) {
  return `${label}: ${url}`;
}

function listCardLines({ title, subtitle, amount, amountDetail, rows }) {
  return [
    title,
    subtitle,
    ...rows.map((row) => (row.url ? formatLink(row) : row.label)),
    [amount, amountDetail].filter(Boolean).join(" · "),
  ];
}

function renderText({ heading, paragraphs, code, details, card, action, footer, footerLinks }) {
  const blocks = [
    [heading],
    ...paragraphs.map((paragraph) => [paragraph]),
    [code],
    details.map(({ label, value }) => `${label}: ${value}`),
    card ? listCardLines(card) : [],
    [action && formatLink(action)],
    ["-- ", "Aflos", footer, ...footerLinks.map(formatLink)],
  ];
  return blocks
    .map((lines) => lines.filter(Boolean).join("\n"))
    .filter(Boolean)
    .join("\n\n");
}

/**
 * Returns a mail's `subject`, `text` and `html`. Every value is plain text and is escaped here.
 *
 * - `language`, `subject`, `heading`; the rest is optional
 * - `paragraphs`: strings; `code`: a code to type; `details`: `{ label, value }` rows
 * - `card`: `{ tint, title, subtitle, amount, amountDetail?, rows: [{ label, url?, isMuted? }] }`
 * - `action`: the button's `{ label, url }`; `footer`: a sentence; `footerLinks`: `{ label, url }`s
 */
export function renderMail(mailContent) {
  const content = { ...EMPTY_CONTENT, ...mailContent };
  return {
    subject: content.subject,
    text: renderText(content),
    html: eta.render("layout", { ...content, colors: COLORS, getContentColorName }),
  };
}
