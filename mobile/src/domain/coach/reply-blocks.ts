import { unescape } from 'es-toolkit';
import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';

interface TextSpan {
  text: string;
  isBold: boolean;
}

/** A paragraph, or the first paragraph of a list item when it has a `marker`. */
interface ReplyBlock {
  spans: TextSpan[];
  marker: string | null;
  /** The number of enclosing lists. */
  depth: number;
}

function listSpans(tokens: Token[], isBold: boolean): TextSpan[] {
  return (tokens as MarkedToken[]).flatMap((token) => {
    if (token.type === 'br') return { text: '\n', isBold };
    if ('tokens' in token && token.tokens) {
      return listSpans(token.tokens, isBold || token.type === 'strong' || token.type === 'heading');
    }
    return { text: 'text' in token ? unescape(token.text) : token.raw.trim(), isBold };
  });
}

function listItemBlocks({ items, ordered, start }: Tokens.List, depth: number): ReplyBlock[] {
  return items.flatMap((item, itemIndex) => {
    const marker = ordered ? `${Number(start) + itemIndex}.` : '•';
    return listBlocks(item.tokens, depth).map((block, index) =>
      index === 0 ? { ...block, marker } : block,
    );
  });
}

function listBlocks(tokens: Token[], depth: number): ReplyBlock[] {
  return (tokens as MarkedToken[]).flatMap((token) => {
    if (token.type === 'space' || token.type === 'hr') return [];
    if (token.type === 'list') return listItemBlocks(token, depth + 1);
    if (token.type === 'blockquote') return listBlocks(token.tokens, depth);
    return { spans: listSpans([token], false), marker: null, depth };
  });
}

/** Keeps paragraphs, lists and bold text. Other Markdown, links included, becomes plain text. */
export function parseReply(markdown: string): ReplyBlock[] {
  // Without GFM, "~5 to ~8" is not struck through.
  return listBlocks(Lexer.lex(markdown, { gfm: false }), 0);
}
