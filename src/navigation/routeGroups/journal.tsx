export const journalRoutes = <></>;
