scientific_name: Milium
family: Poaceae
common_names:
  de: Flattergräser
  en: Wood millets
intro:
  de: >-
    Kleine Gattung der Nordhalbkugel mit einer einzigen heimischen Art, einem hohen Waldgras.
    Die harten, glänzenden Früchte erinnern an Hirse, obwohl keine nähere Verwandtschaft zu den
    echten Hirsen besteht.
  en: >-
    A small genus of the northern hemisphere with a single native species, a tall woodland grass.
    The hard, glossy fruits recall millet, although it is not closely related to the true millets.
features:
  - organ: flower
    de: Einblütige, grannenlose, eiförmige Ährchen in sehr lockerer Rispe
    en: One-flowered, awnless, ovoid spikelets in a very open panicle
  - organ: fruit
    de: Deckspelze zur Reife hart und glänzend
    en: Lemma hard and glossy when ripe
