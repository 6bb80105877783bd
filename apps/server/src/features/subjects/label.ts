export function subjectLabel({ name, number }: { name: string | null; number: number }): string {
  return name ?? `Subject ${number}`;
}
