import {getPairCost, type PlacedChain} from './layoutCost';

function getCost(placedChains: PlacedChain[], row: number, column: number): number {
  return row === column
    ? placedChains[row].shapeCost
    : getPairCost(placedChains[row], placedChains[column]);
}

/** Caches the cost of every chain and pair of chains, so that a change evaluates only its own. */
export class CostedLayout {
  placedChains: PlacedChain[];
  /** A symmetric matrix, with the shape costs on its diagonal. */
  private readonly costs: number[][];

  constructor(placedChains: PlacedChain[]) {
    const indexes = [...placedChains.keys()];
    this.placedChains = placedChains;
    this.costs = indexes.map(row => indexes.map(column => getCost(placedChains, row, column)));
  }

  /** Replaces the chains at the keys of `changes`, unless the cost rises by over `maxIncrease`. */
  tryChanges(changes: Map<number, PlacedChain>, maxIncrease: number): boolean {
    const candidate = this.placedChains.map((placed, index) => changes.get(index) ?? placed);
    const cells = this.getAffectedCells(changes);
    let budget = cells.reduce((sum, {cost}) => sum + cost, maxIncrease);
    for (const cell of cells) {
      cell.cost = getCost(candidate, cell.row, cell.column);
      budget -= cell.cost;
      if (budget < 0) {
        return false;
      }
    }
    this.placedChains = candidate;
    for (const {row, column, cost} of cells) {
      this.costs[row][column] = cost;
      this.costs[column][row] = cost;
    }
    return true;
  }

  /** Lists each pair once, after the diagonal cells, which are the cheapest to evaluate. */
  private getAffectedCells(changes: Map<number, PlacedChain>) {
    const rows = [...changes.keys()];
    const cells = rows.map(row => ({row, column: row, cost: this.costs[row][row]}));
    for (const row of rows) {
      this.costs[row].forEach((cost, column) => {
        if (column > row || !changes.has(column)) {
          cells.push({row, column, cost});
        }
      });
    }
    return cells;
  }
}
