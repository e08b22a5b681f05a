import jsep from 'jsep';

import { FUNCTION_NAME_SOURCE } from './expressionFunctions';

/** Joins the digits of adjacent parts before any arithmetic: AB+1 is (A B)+1. */
export const ADJACENT_OPERATOR = '@';
/** Joins the digits of parts that a space separates, after arithmetic: A+1 B is (A+1)(B). */
export const SPACED_OPERATOR = '#';
jsep.addBinaryOp(ADJACENT_OPERATOR, 12);
jsep.addBinaryOp(SPACED_OPERATOR, 1);

const TOKEN = new RegExp(
  String.raw`(?:${FUNCTION_NAME_SOURCE})\s?[([{]|\d+(?:[.,]\d+)?|'[^']*'|"[^"]*"|\s+|.`,
  'gi',
);
const OPERAND_START = /^[A-Za-z\d('"]/;
const OPERAND_END = /[A-Za-z\d)'"]$/;
const VALID_TOKEN = /^(?:[A-Za-z\d()+*/-]|['"].*['"]$)/;
const MULTIPLICATION_X = /([A-Z\d)\]}]\s?)x(?=\s?[A-Z\d([{])/g;
/** The formula field types capitals, so "(B X C)" is as common as "(b x c)". */
const BRACKETED_MULTIPLICATION_X = /(?<=[([{][^()[\]{}]{0,80}[A-Za-z\d]) [xX] (?=[A-Za-z\d([{])/g;

export interface ParsedExpression {
  root: jsep.Expression;
  /** One element for each occurrence. */
  variableNames: string[];
  /** True for one letter repeated, as in "xxx". */
  isPlaceholder: boolean;
}

function normalizeToken(token: string): string {
  if (/^['"]/.test(token)) return token;
  const normalizedToken = token
    .replace(/\s?[([{]/, '(')
    .replace(/[\]}]/, ')')
    .replace(/[×·•∙]/, '*')
    .replace(/[÷:]/, '/')
    .replace(',', '.');
  return token.length > 1 ? normalizedToken.toLowerCase() : normalizedToken;
}

/** Between two operands of a calculation, "x" is a multiplication sign. In "1x3" it is a variable. */
function replaceMultiplicationX(text: string): string {
  if (!/[-+*/([{]| x /.test(text)) return text;
  return text.replace(BRACKETED_MULTIPLICATION_X, '*').replace(MULTIPLICATION_X, '$1*');
}

/** Makes each concatenation an explicit operator, which is the only notation that jsep lacks. */
function joinTokens(tokens: string[]): string {
  let source = '';
  let isAfterSpace = false;
  for (const token of tokens) {
    if (token.trim() !== '') {
      if (OPERAND_END.test(source) && OPERAND_START.test(token)) {
        source += isAfterSpace ? SPACED_OPERATOR : ADJACENT_OPERATOR;
      }
      // A unary minus would bind before the concatenation in -AB.
      if (token === '-' && (source === '' || source.endsWith('('))) source += '0';
      source += token;
    }
    isAfterSpace = token.trim() === '';
  }
  return source;
}

/** Returns null when text is not an expression. A variable is one letter, and its case matters. */
export function parseExpression(text: string): ParsedExpression | null {
  const tokens = (replaceMultiplicationX(text).match(TOKEN) ?? []).map(normalizeToken);
  if (!tokens.every((token) => token.trim() === '' || VALID_TOKEN.test(token))) return null;

  const source = joinTokens(tokens);
  if (source === '' || /\(\)|\*\*/.test(source)) return null;
  try {
    return {
      root: jsep(source),
      variableNames: tokens.filter((token) => /^[A-Za-z]$/.test(token)),
      isPlaceholder: /^([A-Za-z])\1+$/.test(text.trim()),
    };
  } catch {
    // jsep throws on an unclosed bracket or a missing operand.
    return null;
  }
}
