export const CITIES = [
  { id: 'bangalore', name: 'Bangalore', lat: 12.9716, lng: 77.5946 },
  { id: 'mumbai', name: 'Mumbai', lat: 19.076, lng: 72.8777 },
  { id: 'delhi', name: 'Delhi', lat: 28.6139, lng: 77.209 },
  { id: 'chennai', name: 'Chennai', lat: 13.0604, lng: 80.2496 },
  { id: 'hyderabad', name: 'Hyderabad', lat: 17.4065, lng: 78.4772 },
  { id: 'pune', name: 'Pune', lat: 18.5204, lng: 73.8567 },
  { id: 'gurgaon', name: 'Gurgaon', lat: 28.4595, lng: 77.0266 },
  { id: 'noida', name: 'Noida', lat: 28.5672, lng: 77.3621 },
  { id: 'greater_noida', name: 'Greater Noida', lat: 28.4744, lng: 77.504 },
  { id: 'faridabad', name: 'Faridabad', lat: 28.4089, lng: 77.3178 },
  { id: 'ghaziabad', name: 'Ghaziabad', lat: 28.6692, lng: 77.4538 },
];

export const CITY_IDS = CITIES.map((city) => city.id);

export const CITY_NAMES = Object.fromEntries(CITIES.map((city) => [city.id, city.name]));

export const cityById = (cityId) => CITIES.find((city) => city.id === cityId);
