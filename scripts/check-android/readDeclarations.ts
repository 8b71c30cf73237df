import ts from 'typescript';

export interface Member {
  name: string;
  /** Undefined for a property that is not a function. */
  signature?: { isAsync: boolean; parameterCount: number };
}

function toMember(node: ts.TypeElement | ts.ClassElement): Member {
  const name = node.name?.getText() ?? '';
  const declaration = ts.isPropertySignature(node) ? node.type : node;
  if (!declaration || !ts.isFunctionLike(declaration)) return { name };
  const isAsync = declaration.type?.getText().startsWith('Promise<') ?? false;
  return { name, signature: { isAsync, parameterCount: declaration.parameters.length } };
}

/** Maps each top-level interface, class and object type in `text` to its own members. */
export function readDeclarations(text: string): Map<string, Member[]> {
  const declarations = new Map<string, Member[]>();
  const { statements } = ts.createSourceFile('source.ts', text, ts.ScriptTarget.Latest, true);
  for (const node of statements) {
    if (ts.isInterfaceDeclaration(node)) {
      declarations.set(node.name.text, node.members.map(toMember));
    } else if (ts.isClassDeclaration(node) && node.name) {
      declarations.set(node.name.text, node.members.map(toMember));
    } else if (ts.isTypeAliasDeclaration(node) && ts.isTypeLiteralNode(node.type)) {
      declarations.set(node.name.text, node.type.members.map(toMember));
    }
  }
  return declarations;
}

/** Returns the member names of the declaration `typeName`, or of every declaration without it. */
export function readMemberNames(text: string, typeName?: string): string[] {
  return [...readDeclarations(text)]
    .filter(([name]) => typeName === undefined || name === typeName)
    .flatMap(([, members]) => members.map((member) => member.name));
}
