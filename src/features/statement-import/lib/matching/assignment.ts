export interface Edge<Entry, Row> {
  entry: Entry;
  row: Row;
  /** The gain over leaving both unpaired. */
  score: number;
}

export interface Assignment<Entry, Row, AssignmentEdge> {
  /** Adds an entry that is not paired, moving or unpairing others when that raises the total. */
  addEntry(entry: Entry, edges: AssignmentEdge[]): void;
  listEdges(): AssignmentEdge[];
  isEntryFree(entry: Entry): boolean;
  getEdge(row: Row): AssignmentEdge | undefined;
}

/** Bounds the work for one entry, so that a file of identical rows takes linear time. */
const MAX_SETTLED_ROW_COUNT = 16;

/**
 * A maximum-weight one-to-one matching, built by the Hungarian method: one shortest augmenting
 * path for each entry. Pairing each entry with its nearest row instead would shift a whole series
 * of equal weekly payments as soon as one payment posts late.
 */
export function createAssignment<Entry, Row, E extends Edge<Entry, Row>>(): Assignment<
  Entry,
  Row,
  E
> {
  /** `loss` is the change in total score, negated, of the best path that ends with `edge`. */
  type Path = { edge: E; loss: number; owner: E | undefined; isSettled: boolean };

  const edgesByEntry = new Map<Entry, E[]>();
  const pairByEntry = new Map<Entry, E>();
  const pairByRow = new Map<Row, E>();
  /** The dual variables: what it costs the other entries to give up a row. */
  const prices = new Map<Row, number>();

  function extendPaths(paths: Map<Row, Path>, entry: Entry, baseLoss: number, maxLoss: number) {
    for (const edge of edgesByEntry.get(entry) ?? []) {
      if (baseLoss - edge.score >= maxLoss) break;
      const loss = baseLoss + (prices.get(edge.row) ?? 0) - edge.score;
      if (loss >= maxLoss) continue;
      const path = paths.get(edge.row);
      if (path && (path.isSettled || path.loss <= loss)) continue;
      const owner = pairByRow.get(edge.row);
      paths.set(edge.row, { edge, loss, owner, isSettled: false });
      if (!owner) maxLoss = loss;
    }
  }

  /** Returns the path that ends at a free row, or at a row whose entry is best left unpaired. */
  function findBestPath(paths: Map<Row, Path>, entry: Entry) {
    let best: { path?: Path; loss: number } = { loss: 0 };
    extendPaths(paths, entry, 0, 0);

    for (let settledCount = 0; ; settledCount += 1) {
      let next: Path | undefined;
      for (const path of paths.values()) {
        if (path.isSettled || path.loss >= best.loss) continue;
        if (!path.owner) best = { path, loss: path.loss };
        else if (!next || path.loss < next.loss) next = path;
      }
      const owner = next?.owner;
      if (!next || !owner || next.loss >= best.loss) return best;
      if (settledCount === MAX_SETTLED_ROW_COUNT) return { path: best.path, loss: next.loss };

      next.isSettled = true;
      const unpairedLoss = next.loss + owner.score - (prices.get(owner.row) ?? 0);
      if (unpairedLoss < best.loss) best = { path: next, loss: unpairedLoss };
      extendPaths(paths, owner.entry, unpairedLoss, best.loss);
    }
  }

  function addEntry(entry: Entry, edges: E[]): void {
    // With the best edge first, the search discards most of the others at once.
    edgesByEntry.set(
      entry,
      edges.sort((first, second) => second.score - first.score),
    );
    const paths = new Map<Row, Path>();
    const best = findBestPath(paths, entry);
    paths.forEach(({ loss, isSettled }, row) => {
      if (isSettled) prices.set(row, (prices.get(row) ?? 0) + best.loss - loss);
    });

    const displacedEdge = best.path?.owner;
    if (displacedEdge) pairByEntry.delete(displacedEdge.entry);
    for (let edge = best.path?.edge; edge;) {
      const vacatedEdge = pairByEntry.get(edge.entry);
      pairByEntry.set(edge.entry, edge);
      pairByRow.set(edge.row, edge);
      edge = vacatedEdge && paths.get(vacatedEdge.row)?.edge;
    }
  }

  return {
    addEntry,
    listEdges: () => [...pairByEntry.values()],
    isEntryFree: (entry) => !pairByEntry.has(entry),
    getEdge: (row) => pairByRow.get(row),
  };
}
