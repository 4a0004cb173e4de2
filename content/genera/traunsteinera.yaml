scientific_name: Traunsteinera
family: Orchidaceae
common_names:
  de: Kugelorchis
  en: Globe orchids
intro:
  de: >-
    Kleine Gattung der Gebirge Mittel- und Südeuropas sowie des Kaukasus, früher zu Orchis gezählt.
    Die einzige heimische Art wächst in ungedüngten, frischen Bergwiesen und ähnelt von Weitem
    einer Skabiose.
  en: >-
    A small genus of the mountains of central and southern Europe and the Caucasus, formerly included
    in Orchis. The only native species grows in moist, unfertilised mountain meadows and from
    afar resembles a scabious.
features:
  - organ: flower
    de: Blütenstand kugelig, Perigonzipfel keulig verlängert
    en: Inflorescence globular, tepal tips drawn out and club-shaped
  - organ: leaf
    de: Ungefleckte Stängelblätter, keine Rosette
    en: Unspotted stem leaves, no rosette
