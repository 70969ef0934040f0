export async function loadLargeJournal(...parameters: unknown[]): Promise<void> {
  void parameters;
}
