export const patternsRoutes = <></>;
