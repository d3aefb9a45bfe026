let findRuns;

/** Runs stand on the community's follows and blocks, so that feature tells this one how to read them. */
export const findLinkedRunsWith = (finder) => void (findRuns = finder);

/** The summaries, by id, of those of these runs that the caller may see. */
export const findLinkedRuns = (call, runIds) => findRuns(call, call.caller.id, runIds);
