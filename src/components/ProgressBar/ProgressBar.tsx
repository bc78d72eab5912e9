import {Box} from '../Box/Box';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  height?: number;
}

export function ProgressBar({label, fraction, height = 8}: ProgressBarProps) {
  const percent = Math.round(fraction * 100);

  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      height={height}
      borderRadius="pill"
      backgroundColor="surfaceMuted">
      <Box width={`${percent}%`} height={height} borderRadius="pill" backgroundColor="primary" />
    </Box>
  );
}
