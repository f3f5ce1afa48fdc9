import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ swift });

function findErrorNodes(node) {
    // The parser marks unexpected text with an ERROR node, and a missing token with an empty leaf.
    const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
    return isError ? [node] : node.children().flatMap(findErrorNodes);
}

/** Returns the 1-based line number of each syntax error in the Swift `source`. */
export function findSwiftErrorLines(source) {
    return findErrorNodes(parse('swift', source).root()).map((node) => node.range().start.line + 1);
}
