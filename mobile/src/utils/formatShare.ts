/** "87%". Rounding never hides a device: only none is 0% and only all is 100%. */
export function formatShare(count: number, total: number): string {
  const percent = Math.round((count / total) * 100);
  if (percent === 0 && count > 0) {
    return '<1%';
  }
  return percent === 100 && count < total ? '>99%' : `${percent}%`;
}
