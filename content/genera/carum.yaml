scientific_name: Carum
family: Apiaceae
common_names:
  de: Kümmel
  en: Caraways
intro:
  de: >-
    Kahle, feinblättrige Doldenblütler der gemäßigten Alten Welt, bei uns mit einer verbreiteten
    Wiesenart. Der typische Geruch sitzt in den Ölgängen der Früchte. Kreuzkümmel und Schwarzkümmel
    gehören zu anderen Gattungen.
  en: >-
    Hairless, fine-leaved umbellifers of the temperate Old World, with one widespread meadow species
    here. The typical scent resides in the oil ducts of the fruits. Cumin and black cumin belong
    to other genera.
features:
  - organ: fruit
    de: Früchte länglich eiförmig, hell gerippt, stark würzig
    en: Fruits oblong-ovoid, pale-ribbed, strongly aromatic
  - organ: leaf
    de: Blätter im Umriss schmal, fein gefiedert, Fiedern gekreuzt
    en: Leaves narrow in outline, finely pinnate, leaflets crossed
