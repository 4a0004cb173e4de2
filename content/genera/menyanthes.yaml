scientific_name: Menyanthes
family: Menyanthaceae
common_names:
  de: Fieberklee
  en: Bogbeans
intro:
  de: >-
    Die einzige Art der Gattung ist in Mooren und Verlandungszonen der ganzen kühleren Nordhalbkugel
    zu Hause. Ihre Samen bleiben im Torf über Jahrtausende erkennbar und bezeugen dort frühere
    Seeufer.
  en: >-
    The only species of the genus is at home in mires and lake margins throughout the cooler northern
    hemisphere. Its seeds stay recognisable in peat for millennia, where they bear witness to
    former shores.
features:
  - organ: leaf
    de: Blätter dreizählig, über das Wasser erhoben
    en: Leaves trifoliate, raised above the water
  - organ: flower
    de: Weiße, bärtige Blüten in Trauben
    en: White, bearded flowers in racemes
