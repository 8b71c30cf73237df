import { parse, type TNode } from 'txml';

function flattenElement({ tagName, attributes, children }: TNode, parentPath: string): string[] {
  const { 'android:name': name, ...otherAttributes } = attributes;
  const elementPath = `${parentPath}${tagName}${name ? `[${name}]` : ''}`;
  const entries = [
    ...Object.entries(otherAttributes).map(
      ([key, value]) => `${elementPath} ${key.replace('android:', '')}=${value}`,
    ),
    // A named parent identifies its children, so its own ancestors are left out.
    ...flattenNodes(children, `${name ?? elementPath} > `),
  ];
  return entries.length > 0 ? entries : [elementPath];
}

function flattenNodes(nodes: (TNode | string)[], parentPath: string): string[] {
  return nodes.flatMap((node) =>
    typeof node === 'string' ? [] : flattenElement(node, parentPath),
  );
}

/** Returns one line for each attribute, and for each element that has only a name. */
export function flattenManifest(xml: string): string[] {
  return parse(xml).flatMap((node) =>
    typeof node !== 'string' && node.tagName === 'manifest' ? flattenNodes(node.children, '') : [],
  );
}
