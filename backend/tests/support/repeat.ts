export function repeatConcurrently<Result>(count: number, run: (index: number) => Result) {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}

export async function repeatSequentially<Result>(count: number, run: (index: number) => Result) {
  const results: Awaited<Result>[] = [];
  for (let index = 0; index < count; index += 1) results.push(await run(index));
  return results;
}
