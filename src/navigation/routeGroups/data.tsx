export const dataRoutes = <></>;
