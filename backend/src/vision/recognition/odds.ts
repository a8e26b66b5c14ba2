import type { Choice } from './terms';

/** The probability of each node of a tree, its descendants left out. */
export type Odds<Node> = Map<Node, number>;

export function shareOf<Node extends Choice<Node>>(node: Node, odds: Odds<Node>): number {
  return node.children.reduce((sum, child) => sum + shareOf(child, odds), odds.get(node) ?? 0);
}

/** Likeliest first, each with the share of its whole branch. */
export function ranked<Node extends Choice<Node>>(nodes: Node[], odds: Odds<Node>) {
  return nodes.map((node) => ({ node, share: shareOf(node, odds) })).sort((a, b) => b.share - a.share);
}

/** Goes down from `node` for as long as one child holds `least`: unsure means more general. */
export function narrow<Node extends Choice<Node>>(node: Node, odds: Odds<Node>, least: number): Node {
  const [best] = ranked(node.children, odds);
  return best && best.share >= least ? narrow(best.node, odds, least) : node;
}
