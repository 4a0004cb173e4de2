export interface OwnList {
  id: string;
  name: string;
  speciesIds: number[];
  createdAt: string;
}
