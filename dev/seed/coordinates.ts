/** Position of Hanbit High School, of schools that tests create, and of the location stand-in. */
export const SCHOOL_COORDINATES = { latitude: 37.5563, longitude: 126.9104 };
