export async function loadSampleJournal(...parameters: unknown[]): Promise<void> {
  void parameters;
}
