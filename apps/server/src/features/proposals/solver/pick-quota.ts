import { findCheapestIndices } from '@centrespot/domain/proposals/model';

/**
 * Selects candidates for one demand after another. Every demand favours the same few referees, who
 * can take only a few matches, so a referee is selected at most twice as often as an even share.
 */
export class PickQuota {
  private readonly pickCounts = new Map<number, number>();
  private readonly exhaustedIndices: number[] = [];
  private readonly maxPickCount: number;

  constructor(
    private readonly countPerDemand: number,
    demandsPerReferee: number,
  ) {
    this.maxPickCount = 2 * countPerDemand * demandsPerReferee;
  }

  /** Returns the cheapest referees within their quota and below `limit`. It modifies `costs`. */
  selectRefereeIndices(costs: Float64Array, limit?: number): number[] {
    for (const index of this.exhaustedIndices) costs[index] = Infinity;
    const indices = findCheapestIndices(costs, this.countPerDemand, limit);
    for (const index of indices) {
      const pickCount = (this.pickCounts.get(index) ?? 0) + 1;
      this.pickCounts.set(index, pickCount);
      if (pickCount >= this.maxPickCount) this.exhaustedIndices.push(index);
    }
    return indices;
  }
}
