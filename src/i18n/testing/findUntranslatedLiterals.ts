import ts from 'typescript';

const TEXT_PROPERTY_PATTERN =
  /(label|title|message|text|hint|description|placeholder|footnote|caption|body)$/i;
const ENUM_PROPERTY_NAMES = ['enterKeyHint'];
const TRANSLATION_KEY_PATTERN = /^[a-z]\w*\.[a-z]\w*$/;
const LETTER_PATTERN = /\p{L}/u;

/** Returns the literals that `node` can evaluate to or concatenate. Call arguments are ignored. */
function listResultLiterals(node: ts.Node | undefined): string[] {
  if (!node) return [];
  if (ts.isStringLiteralLike(node)) return [node.text];
  if (ts.isTemplateExpression(node)) {
    return [node.head.text, ...node.templateSpans.map((span) => span.literal.text)];
  }
  if (ts.isJsxExpression(node) || ts.isParenthesizedExpression(node)) {
    return listResultLiterals(node.expression);
  }
  if (ts.isConditionalExpression(node)) {
    return [node.whenTrue, node.whenFalse].flatMap(listResultLiterals);
  }
  if (ts.isBinaryExpression(node) && !/^[=!]==?$/.test(node.operatorToken.getText())) {
    return [node.left, node.right].flatMap(listResultLiterals);
  }
  return [];
}

function listDisplayedLiterals(node: ts.Node): string[] {
  if (ts.isJsxText(node)) return [node.text.trim()];
  if (ts.isJsxExpression(node) && !ts.isJsxAttribute(node.parent)) return listResultLiterals(node);
  const isProperty = ts.isJsxAttribute(node) || ts.isPropertyAssignment(node);
  if (!isProperty) return [];
  const name = node.name.getText();
  const isText = TEXT_PROPERTY_PATTERN.test(name) && !ENUM_PROPERTY_NAMES.includes(name);
  return isText ? listResultLiterals(node.initializer) : [];
}

/** Returns the literals with letters in the JSX children and text properties of `sourceText`. */
export function findUntranslatedLiterals(sourceText: string): string[] {
  const literals: string[] = [];
  function visitNode(node: ts.Node): void {
    literals.push(...listDisplayedLiterals(node));
    ts.forEachChild(node, visitNode);
  }
  visitNode(ts.createSourceFile('source.tsx', sourceText, ts.ScriptTarget.Latest, true));
  return literals.filter(
    (literal) => LETTER_PATTERN.test(literal) && !TRANSLATION_KEY_PATTERN.test(literal),
  );
}
