import { getRequired } from '@centrespot/domain/common/lookup';
import type { CrewPick, Demand, DemandGroup } from '@centrespot/domain/proposals/model';
import { memoize } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';
import { getEmptySlotCost } from './empty-slot-cost';
import type { Column, IntegerLimits, LinearProgram, Solution } from './linear-program';

export const TOLERANCE = 1e-5;

/** A time row caps each pick at 1. A bound of 1 would take the dual that pricing needs from it. */
const PICK_UPPER_BOUND = 1.5;

interface PickColumn extends CrewPick {
  columnIndex: number;
}

/** One referee's picks in one group: their sum is at most 1 plus the surcharge steps paid. */
interface GroupLimit {
  group: DemandGroup;
  refereeIndex: number;
  columnIndices: number[];
  /** Null for a surcharge while there is only one column, which cannot incur it. */
  rowIndex: number | null;
  stepCount: number;
}

function getValue({ columnValues }: Solution, { columnIndex }: PickColumn): number {
  return columnValues[columnIndex] ?? 0;
}

/**
 * The linear program of a round, restricted to the picks that have been added.
 * Row `i` and column `i` are demand `i`'s: its picks plus its empty slots equal its roles.
 */
export class CrewProgram {
  readonly refereeCount: number;
  private readonly pickColumns: PickColumn[] = [];
  private readonly stateByDemand: Map<Demand, { rowIndex: number; refereeIndices: number[] }>;
  private readonly limitsByGroup = new Map<DemandGroup, Map<number, GroupLimit>>();

  constructor(
    private readonly program: LinearProgram,
    readonly demands: readonly Demand[],
  ) {
    this.refereeCount = demands[0]?.costs.length ?? 0;
    this.stateByDemand = new Map(
      demands.map((demand, rowIndex) => [demand, { rowIndex, refereeIndices: [] }]),
    );
    program.addRows(
      demands.map(({ roles }) => ({
        lowerBound: roles.length,
        upperBound: roles.length,
        columnIndices: [],
      })),
    );
    program.addColumns(
      demands.map((demand, rowIndex) => ({
        cost: getEmptySlotCost(demand),
        upperBound: Infinity,
        coefficient: 1,
        rowIndices: [rowIndex],
      })),
    );
  }

  addPicks(picks: readonly CrewPick[]): void {
    const affectedLimits = new Set<GroupLimit>();
    const columns = picks.map(({ demand, refereeIndex }, offset): Column => {
      const columnIndex = this.program.columnCount + offset;
      const state = getRequired(this.stateByDemand, demand);
      const limits = demand.groups.map((group) => this.getLimit(group, refereeIndex));
      for (const limit of limits) {
        limit.columnIndices.push(columnIndex);
        affectedLimits.add(limit);
      }
      state.refereeIndices.push(refereeIndex);
      this.pickColumns.push({ demand, refereeIndex, columnIndex });
      const rowIndices = [state.rowIndex, ...limits.flatMap(({ rowIndex }) => rowIndex ?? [])];
      return {
        cost: demand.costs[refereeIndex] ?? Infinity,
        upperBound: PICK_UPPER_BOUND,
        coefficient: 1,
        rowIndices,
      };
    });
    this.program.addColumns(columns);
    this.addMissingRows([...affectedLimits]);
    this.addMissingSteps([...affectedLimits]);
  }

  solveRelaxation(): Solution {
    return this.program.solveRelaxation();
  }

  /** Returns the best whole picks that branch and bound finds, with no pick fixed. */
  searchWholePicks(limits: IntegerLimits): CrewPick[] {
    this.setPicksFixed(this.pickColumns, false);
    const solution = this.program.solveIntegers(
      this.pickColumns.map(({ columnIndex }) => columnIndex),
      limits,
    );
    return solution ? this.listWholePicks(solution) : [];
  }

  /** A fixed pick is part of every later solution. */
  setPicksFixed(picks: readonly PickColumn[], isFixed: boolean): void {
    for (const { columnIndex } of picks)
      this.program.setColumnBounds(columnIndex, isFixed ? 1 : 0, PICK_UPPER_BOUND);
  }

  listWholePicks(solution: Solution): PickColumn[] {
    return this.pickColumns.filter((pick) => getValue(solution, pick) >= 1 - TOLERANCE);
  }

  /** Largest value first. */
  listFractionalPicks(solution: Solution): PickColumn[] {
    return this.pickColumns
      .filter(
        (pick) => getValue(solution, pick) > TOLERANCE && getValue(solution, pick) < 1 - TOLERANCE,
      )
      .sort((first, second) => getValue(solution, second) - getValue(solution, first));
  }

  /**
   * The function returns a cost by roster index, which is `Infinity` for a pick already added.
   * Each call overwrites the previous result.
   */
  createReducedCostFunction({ rowDuals }: Solution): (demand: Demand) => Float64Array {
    const listDuals = memoize((group: DemandGroup) =>
      [...(this.limitsByGroup.get(group)?.values() ?? [])]
        .map(({ refereeIndex, rowIndex }) => ({
          refereeIndex,
          dual: rowIndex === null ? 0 : (rowDuals[rowIndex] ?? 0),
        }))
        .filter(({ dual }) => dual !== 0),
    );
    const costs = new Float64Array(this.refereeCount);
    return (demand) => {
      const { rowIndex, refereeIndices } = getRequired(this.stateByDemand, demand);
      const slotDual = rowDuals[rowIndex] ?? 0;
      for (let index = 0; index < costs.length; index += 1) {
        costs[index] = (demand.costs[index] ?? Infinity) - slotDual;
      }
      for (const group of demand.groups) {
        for (const { refereeIndex, dual } of listDuals(group)) {
          costs[refereeIndex] = (costs[refereeIndex] ?? Infinity) - dual;
        }
      }
      for (const index of refereeIndices) costs[index] = Infinity;
      return costs;
    };
  }

  /** The part of the objective that `solution` pays for its empty slots. */
  getEmptyCost({ columnValues }: Solution): number {
    return sumBy(
      this.demands,
      (demand, index) => getEmptySlotCost(demand) * (columnValues[index] ?? 0),
    );
  }

  private getLimit(group: DemandGroup, refereeIndex: number): GroupLimit {
    const limits = this.limitsByGroup.get(group) ?? new Map<number, GroupLimit>();
    const limit = limits.get(refereeIndex) ?? {
      group,
      refereeIndex,
      columnIndices: [],
      rowIndex: null,
      stepCount: 0,
    };
    limits.set(refereeIndex, limit);
    this.limitsByGroup.set(group, limits);
    return limit;
  }

  private addMissingRows(limits: readonly GroupLimit[]): void {
    const newLimits = limits.filter(
      ({ group, rowIndex, columnIndices }) =>
        rowIndex === null && (group.maxPickCount === 1 || columnIndices.length > 1),
    );
    for (const [offset, limit] of newLimits.entries())
      limit.rowIndex = this.program.rowCount + offset;
    this.program.addRows(
      newLimits.map(({ columnIndices }) => ({
        lowerBound: -Infinity,
        upperBound: 1,
        columnIndices,
      })),
    );
  }

  /**
   * Surcharges never decrease, so the solver takes a limit's steps in order. There is one step more
   * than its picks can use, which keeps the row's dual at or below the cost of a further pick.
   */
  private addMissingSteps(limits: readonly GroupLimit[]): void {
    const columns: Column[] = [];
    for (const limit of limits) {
      const { group, refereeIndex, columnIndices, rowIndex } = limit;
      if (rowIndex === null || group.maxPickCount === 1) continue;
      while (limit.stepCount < Math.min(columnIndices.length, group.maxPickCount)) {
        limit.stepCount += 1;
        const cost = group.getSurcharge(limit.stepCount, refereeIndex);
        columns.push({ cost, upperBound: 1, coefficient: -1, rowIndices: [rowIndex] });
      }
    }
    this.program.addColumns(columns);
  }
}
