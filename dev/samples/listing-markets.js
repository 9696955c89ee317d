// Round figures that make samples look plausible. They are not market data.

/**
 * For each city: its `share` of all listings; `breadth`, roughly how many localities hold half of
 * them; an apartment's monthly `rent` and `sale` price per square foot; the usual deposit; and
 * `premiums`, the multipliers of places whose price distance from the centre does not explain.
 */
export const MARKETS = {
  bangalore: {
    share: 17,
    breadth: 6,
    rent: 25,
    sale: 8500,
    depositMonths: [3, 6],
    premiums: [
      [1.7, ['Indiranagar', 'Koramangala']],
      [1.35, ['HSR Layout', 'Jayanagar', 'Malleshwaram', 'Bellandur']],
      [1.1, ['Whitefield', 'Sarjapur Road', 'Hebbal']],
    ],
  },
  mumbai: {
    share: 14,
    breadth: 5,
    rent: 60,
    sale: 21000,
    depositMonths: [3, 5],
    premiums: [
      [2.2, ['Bandra West', 'Juhu', 'Worli', 'Colaba', 'Altamount Road', 'Malabar Hill']],
      [1.8, ['Lower Parel', 'Khar West', 'Santacruz West', 'Bandra Kurla Complex', 'Dadar West']],
      [1.3, ['Andheri West', 'Powai']],
      [0.55, ['Kharghar', 'Mira Road', 'Navi Mumbai']],
      [0.25, ['Ambernath', 'Badlapur']],
    ],
  },
  delhi: {
    share: 12,
    breadth: 4,
    rent: 27,
    sale: 12000,
    depositMonths: [1, 3],
    premiums: [
      [2.3, ['Defence Colony', 'Vasant Vihar', 'Greater Kailash', 'Connaught Place', 'Hauz Khas']],
      [1.5, ['Saket', 'Vasant Kunj', 'Green Park', 'South Extension', 'Safdarjung Enclave']],
      [0.95, ['Dwarka', 'Rohini']],
      [0.6, ['Uttam Nagar', 'Laxmi Nagar', 'Chhattarpur']],
    ],
  },
  chennai: {
    share: 10,
    breadth: 3.5,
    rent: 20,
    sale: 7500,
    depositMonths: [3, 6],
    premiums: [
      [1.8, ['Adyar', 'Besant Nagar', 'Alwarpet', 'Nungambakkam']],
      [1.5, ['Anna Nagar', 'T Nagar', 'Mylapore', 'Thiruvanmiyur']],
    ],
  },
  hyderabad: {
    share: 11,
    breadth: 4,
    rent: 18,
    sale: 6500,
    depositMonths: [2, 3],
    premiums: [
      [1.9, ['Banjara Hills', 'Jubilee Hills']],
      [1.55, ['Gachibowli', 'Hitech City', 'Madhapur', 'Financial District', 'Kokapet']],
      [1.3, ['Kondapur', 'Nallagandla', 'Narsingi']],
    ],
  },
  pune: {
    share: 12,
    breadth: 4,
    rent: 26,
    sale: 8500,
    depositMonths: [2, 4],
    premiums: [
      [1.65, ['Koregaon Park', 'Kalyani Nagar', 'Boat Club Road']],
      [1.25, ['Baner', 'Viman Nagar', 'Aundh', 'Kothrud', 'Kharadi', 'Magarpatta']],
    ],
  },
  gurgaon: {
    share: 7,
    breadth: 2.5,
    rent: 25,
    sale: 9500,
    depositMonths: [2, 3],
    premiums: [
      [2.1, ['Golf Course Road', 'DLF Phase 5', 'Cyber City']],
      [1.5, ['DLF Phase 1', 'DLF Phase 2', 'DLF Phase 3', 'DLF Phase 4', 'Sushant Lok']],
    ],
  },
  noida: {
    share: 5,
    breadth: 2,
    rent: 18,
    sale: 7500,
    depositMonths: [1, 2],
    premiums: [[1.4, ['Sector 150', 'Sector 50', 'Sector 18', 'Sector 15A']]],
  },
  greater_noida: {
    share: 4,
    breadth: 1.5,
    rent: 13,
    sale: 5500,
    depositMonths: [1, 2],
    premiums: [
      [1.7, ['Jaypee Greens']],
      [1.15, ['Noida Extension', 'Gaur City', 'Techzone 4']],
    ],
  },
  faridabad: {
    share: 4,
    breadth: 1.5,
    rent: 13,
    sale: 5200,
    depositMonths: [1, 2],
    premiums: [[1.5, ['Sector 15', 'Sector 14', 'Charmwood Village', 'Surajkund']]],
  },
  ghaziabad: {
    share: 4,
    breadth: 1.5,
    rent: 12,
    sale: 5000,
    depositMonths: [1, 2],
    premiums: [[1.45, ['Indirapuram', 'Vaishali', 'Kaushambi', 'Vasundhara', 'Ahinsa Khand']]],
  },
};
