import { Fact } from '../kit';

export const Lines = ({ lines }) => lines.map((line) => <Fact key={line.label} {...line} />);
