import type jsep from 'jsep';

import { EXPRESSION_FUNCTIONS } from './expressionFunctions';
import { ADJACENT_OPERATOR, SPACED_OPERATOR } from './parseExpression';

export type VariableValues = Readonly<Record<string, string>>;

export type ExpressionProblemKind =
  | 'syntax'
  | 'notNumber'
  | 'notWord'
  | 'divisionByZero'
  | 'fraction'
  | 'negative'
  | 'tooLarge'
  | 'circular'
  | 'variableSyntax';

export class ExpressionError extends Error {
  constructor(
    readonly kind: ExpressionProblemKind,
    readonly value = '',
  ) {
    super(`expression has no result: kind ${kind}, value "${value}"`);
  }
}

export const NUMBER_PATTERN = /^-?\d+(?:[.,]\d+)?$/;

/** Absorbs binary rounding, so that 1/49*49 is the integer 1. */
const INTEGER_TOLERANCE = 1e-9;

const ARITHMETIC: Record<string, (left: number, right: number) => number> = {
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '*': (left, right) => left * right,
  '/': (left, right) => left / right,
};

function assertSafeMagnitude(number: number): void {
  if (Math.abs(number) > Number.MAX_SAFE_INTEGER) throw new ExpressionError('tooLarge');
}

function toNumber(value: string): number {
  if (!NUMBER_PATTERN.test(value)) throw new ExpressionError('notNumber', value);
  const number = Number(value.replace(',', '.'));
  assertSafeMagnitude(number);
  return number;
}

function formatNumber(number: number): string {
  assertSafeMagnitude(number);
  const integer = Math.round(number);
  return Math.abs(number - integer) < INTEGER_TOLERANCE ? String(integer) : number.toFixed(20);
}

/** Returns value unchanged when it is a run of digits, so that the leading zero of "07" is kept. */
export function toDigits(value: string): string {
  if (/^\d+$/.test(value)) return value;
  const number = toNumber(value);
  const roundedValue = String(Number(number.toFixed(4)));
  if (number < 0) throw new ExpressionError('negative', roundedValue);
  if (!Number.isInteger(number)) throw new ExpressionError('fraction', roundedValue);
  return String(number);
}

function evaluateBinary({ operator, left, right }: jsep.BinaryExpression, values: VariableValues): string {
  const leftValue = evaluateExpression(left, values);
  const rightValue = evaluateExpression(right, values);
  if (operator === ADJACENT_OPERATOR || operator === SPACED_OPERATOR) {
    return toDigits(leftValue) + toDigits(rightValue);
  }
  const calculate = ARITHMETIC[operator];
  if (!calculate) throw new ExpressionError('syntax');
  if (operator === '/' && toNumber(rightValue) === 0) throw new ExpressionError('divisionByZero');
  return formatNumber(calculate(toNumber(leftValue), toNumber(rightValue)));
}

function evaluateCall(call: jsep.CallExpression, values: VariableValues): string {
  const expressionFunction = EXPRESSION_FUNCTIONS.get(String(call.callee.name));
  const [argument] = call.arguments;
  if (!expressionFunction || !argument) throw new ExpressionError('syntax');
  const value = evaluateExpression(argument, values);
  if (expressionFunction.argumentType === 'number')
    return String(expressionFunction.calculate(toDigits(value)));
  if (NUMBER_PATTERN.test(value)) throw new ExpressionError('notWord', value);
  return String(expressionFunction.calculate(value));
}

/** Values are strings, because digits concatenate and a variable can hold a word. Throws ExpressionError. */
export function evaluateExpression(expression: jsep.Expression, values: VariableValues): string {
  const node = expression as jsep.CoreExpression;
  switch (node.type) {
    case 'Literal':
      return typeof node.value === 'string' ? node.value : node.raw;
    case 'Identifier':
      return values[node.name] ?? '';
    case 'UnaryExpression':
      return formatNumber(
        toNumber(evaluateExpression(node.argument, values)) * (node.operator === '-' ? -1 : 1),
      );
    case 'BinaryExpression':
      return evaluateBinary(node, values);
    case 'CallExpression':
      return evaluateCall(node, values);
    default:
      throw new ExpressionError('syntax');
  }
}
