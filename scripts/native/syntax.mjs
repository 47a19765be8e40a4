import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

export const LANGUAGES_BY_EXTENSION = { '.kt': 'kotlin', '.swift': 'swift' };

/** Returns the root node of `source`. `language` is "swift" or "kotlin". */
export function parseSource(language, source) {
  return parse(language, source).root();
}

function listErrorNodes(node) {
  // The parser recovers from a missing token by inserting a leaf of zero width.
  const isMissingToken = node.isLeaf() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissingToken) return [node];
  return node.children().flatMap(listErrorNodes);
}

/** Returns the 1-based line number of each syntax error in `source`. */
export function listSyntaxErrorLines(language, source) {
  return listErrorNodes(parseSource(language, source)).map((node) => node.range().start.line + 1);
}
