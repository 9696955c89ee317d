// Search rows and saved searches store a city's `code`, so it never changes and is never used again.
export const CITIES = [
  { id: 'bangalore', code: 1, name: 'Bangalore', lat: 12.9716, lng: 77.5946 },
  { id: 'mumbai', code: 2, name: 'Mumbai', lat: 19.076, lng: 72.8777 },
  { id: 'delhi', code: 3, name: 'Delhi', lat: 28.6139, lng: 77.209 },
  { id: 'chennai', code: 4, name: 'Chennai', lat: 13.0604, lng: 80.2496 },
  { id: 'hyderabad', code: 5, name: 'Hyderabad', lat: 17.4065, lng: 78.4772 },
  { id: 'pune', code: 6, name: 'Pune', lat: 18.5204, lng: 73.8567 },
  { id: 'gurgaon', code: 7, name: 'Gurgaon', lat: 28.4595, lng: 77.0266 },
  { id: 'noida', code: 8, name: 'Noida', lat: 28.5672, lng: 77.3621 },
  { id: 'greater_noida', code: 9, name: 'Greater Noida', lat: 28.4744, lng: 77.504 },
  { id: 'faridabad', code: 10, name: 'Faridabad', lat: 28.4089, lng: 77.3178 },
  { id: 'ghaziabad', code: 11, name: 'Ghaziabad', lat: 28.6692, lng: 77.4538 },
];

export const CITY_IDS = CITIES.map((city) => city.id);

export const CITY_NAMES = Object.fromEntries(CITIES.map((city) => [city.id, city.name]));

export const cityById = (cityId) => CITIES.find((city) => city.id === cityId);

// People live in one of these and work in another.
const AROUND_DELHI = ['delhi', 'gurgaon', 'noida', 'greater_noida', 'faridabad', 'ghaziabad'];

export const neighboursOf = (cityId) =>
  AROUND_DELHI.includes(cityId) ? AROUND_DELHI.filter((id) => id !== cityId) : [];
