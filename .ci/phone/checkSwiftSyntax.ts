// Usage: checkSwiftSyntax.ts SWIFT_FILE...
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

/** The parser recovers from an error with an ERROR node, or by inserting an empty token. */
function findInvalidNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || node.text() === '') return [node];
  return node.children().flatMap(findInvalidNodes);
}

function listSyntaxErrors(filePath: string): string[] {
  const root = parse('swift', readFileSync(filePath, 'utf8')).root();
  return findInvalidNodes(root).map((node) => `${filePath}:${node.range().start.line + 1}`);
}

registerDynamicLanguage({ swift });

const errors = process.argv.slice(2).flatMap(listSyntaxErrors);
assert(errors.length === 0, `Swift syntax errors at:\n${errors.join('\n')}`);
