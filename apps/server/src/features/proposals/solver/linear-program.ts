import type { Highs, Model, SparseMatrix } from 'highs';

/** Values of the HiGHS option `simplex_strategy`. */
const SIMPLEX_STRATEGIES = { dual: 1, primal: 4 };
/** A value of `simplex_dual_edge_weight_strategy` that needs a quarter fewer iterations here. */
const DEVEX_PRICING = 1;

export interface Column {
  cost: number;
  upperBound: number;
  /** The column has `coefficient` in each of `rowIndices`. */
  coefficient: number;
  rowIndices: readonly number[];
}

export interface Row {
  lowerBound: number;
  upperBound: number;
  /** The columns that the row sums. */
  columnIndices: readonly number[];
}

export interface Solution {
  objective: number;
  columnValues: Float64Array;
  rowDuals: Float64Array;
}

export interface IntegerLimits {
  absoluteGap: number;
  timeoutSeconds: number;
}

function compressVectors(
  vectors: readonly { indices: readonly number[]; value: number }[],
): Pick<SparseMatrix, 'starts' | 'indices' | 'values'> {
  let entryCount = 0;
  const ends = vectors.map(({ indices }) => (entryCount += indices.length));
  return {
    starts: new Int32Array([0, ...ends]),
    indices: new Int32Array(vectors.flatMap(({ indices }) => indices)),
    values: new Float64Array(vectors.flatMap(({ indices, value }) => indices.map(() => value))),
  };
}

/** A minimisation over non-negative columns. It can grow between warm-started solves. */
export class LinearProgram {
  columnCount = 0;
  rowCount = 0;
  private readonly model: Model;

  constructor(
    private readonly highs: Highs,
    simplexMethod: keyof typeof SIMPLEX_STRATEGIES,
  ) {
    this.model = highs.createModel();
    this.model.options.set({
      output_flag: false,
      simplex_strategy: SIMPLEX_STRATEGIES[simplexMethod],
      simplex_dual_edge_weight_strategy: DEVEX_PRICING,
    });
  }

  addColumns(columns: readonly Column[]): void {
    if (columns.length === 0) return;
    const vectors = columns.map(({ rowIndices, coefficient }) => ({
      indices: rowIndices,
      value: coefficient,
    }));
    this.model.addCols({
      cost: Float64Array.from(columns, ({ cost }) => cost),
      lower: new Float64Array(columns.length),
      upper: Float64Array.from(columns, ({ upperBound }) => upperBound),
      matrix: {
        format: 'csc',
        numRows: this.rowCount,
        numCols: columns.length,
        ...compressVectors(vectors),
      },
    });
    this.columnCount += columns.length;
  }

  addRows(rows: readonly Row[]): void {
    if (rows.length === 0) return;
    const vectors = rows.map(({ columnIndices }) => ({ indices: columnIndices, value: 1 }));
    this.model.addRows({
      lower: Float64Array.from(rows, ({ lowerBound }) => lowerBound),
      upper: Float64Array.from(rows, ({ upperBound }) => upperBound),
      matrix: {
        format: 'csr',
        numRows: rows.length,
        numCols: this.columnCount,
        ...compressVectors(vectors),
      },
    });
    this.rowCount += rows.length;
  }

  setColumnBounds(columnIndex: number, lowerBound: number, upperBound: number): void {
    this.model.changeColBounds(columnIndex, lowerBound, upperBound);
  }

  solveRelaxation(): Solution {
    const { modelStatus } = this.model.run();
    if (modelStatus !== this.highs.constants.modelStatus.optimal) {
      throw new Error(`HiGHS ended the linear program with model status ${modelStatus}`);
    }
    return this.readSolution();
  }

  /** Makes `columnIndices` integers permanently. Returns null on a timeout without a solution. */
  solveIntegers(columnIndices: readonly number[], limits: IntegerLimits): Solution | null {
    const { variableType, solutionStatus } = this.highs.constants;
    this.model.changeColsIntegrality(
      { kind: 'set', indices: columnIndices },
      columnIndices.map(() => variableType.integer),
    );
    this.model.clearSolver();
    this.model.zeroAllClocks();
    this.model.options.set({
      mip_rel_gap: 0,
      mip_abs_gap: limits.absoluteGap,
      time_limit: limits.timeoutSeconds,
    });
    this.model.run();
    return this.model.info.get('primal_solution_status') === solutionStatus.feasible
      ? this.readSolution()
      : null;
  }

  dispose(): void {
    this.model.dispose();
  }

  private readSolution(): Solution {
    const { colValue, rowDual } = this.model.getSolution();
    return { objective: this.model.getObjectiveValue(), columnValues: colValue, rowDuals: rowDual };
  }
}
