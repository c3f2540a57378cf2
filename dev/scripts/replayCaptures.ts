// Prints the fit of each capture as JSON. docs/accuracy.md describes the input and the output.
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { fitRoom } from '@/domain/capture/fit/fitRoom';
import { observationSchema } from '@/domain/capture/observation';
import { MAX_CORNER_COUNT } from '@/domain/plan/limits';
import type { MeasuredLength } from '@/domain/plan/schema';

const captureSchema = z
  .object({
    id: z.string().min(1),
    observations: z.array(observationSchema).min(3).max(MAX_CORNER_COUNT),
    closingObservation: observationSchema.nullable().default(null),
    measuredLength: z
      .object({ edgeIndex: z.int().nonnegative(), lengthMm: z.number().positive() })
      .nullish(),
  })
  .refine(
    ({ observations, measuredLength }) => (measuredLength?.edgeIndex ?? 0) < observations.length,
    {
      path: ['measuredLength', 'edgeIndex'],
      error: 'edgeIndex must be less than the number of observations',
    },
  );

type Capture = z.infer<typeof captureSchema>;

interface PrintedFit {
  cornersMm: number[][];
  edgeUncertaintyMm: number[];
}

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function readCapturesFile(filePath: string): Capture[] {
  try {
    return z
      .array(captureSchema)
      .parse(JSON.parse(new TextDecoder().decode(readFileSync(filePath))));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    return exitWithError(`Cannot read CAPTURES_FILE ${filePath}\n${cause}`);
  }
}

function replayCapture(capture: Capture, measuredLengths: MeasuredLength[]): PrintedFit | null {
  const fit = fitRoom({
    ...capture,
    measuredLengths,
    isClosed: true,
    isSquaringEnabled: true,
    scaleFactor: null,
  });
  if (!fit) {
    console.error(
      `Capture ${capture.id} has no simple outline with ${measuredLengths.length} measured lengths`,
    );
    process.exitCode = 1;
    return null;
  }
  return {
    cornersMm: fit.corners.map(({ x, y }) => [x, y]),
    edgeUncertaintyMm: fit.edgeUncertaintyMm,
  };
}

if (process.argv.length !== 3) exitWithError('Usage: npm run -s replay:captures -- CAPTURES_FILE');
const results = readCapturesFile(process.argv[2]).map((capture) => ({
  id: capture.id,
  cameraOnly: replayCapture(capture, []),
  withMeasuredLength: capture.measuredLength
    ? replayCapture(capture, [capture.measuredLength])
    : null,
}));
console.log(JSON.stringify(results));
