export async function loadProgrammeContent() {}
