scientific_name: Loiseleuria
family: Ericaceae
common_names:
  de: Gämsheide, Alpenazalee
  en: Trailing azalea
intro:
  de: >-
    Die einzige Art ist rund um die Arktis und in den Hochgebirgen Europas verbreitet. Der Name
    ehrt den französischen Botaniker Loiseleur-Deslongchamps. Nach DNA-Befunden gehört sie zu
    den amerikanischen Lorbeerrosen (Kalmia), wo die deutsche Liste sie führt.
  en: >-
    The only species occurs around the Arctic and in the high mountains of Europe. The name honours
    the French botanist Loiseleur-Deslongchamps. DNA evidence places it among the American Kalmia
    species, where the German checklist has it.
features:
  - organ: leaf
    de: Blätter winzig, gegenständig, immergrün, an Spalierzweigen
    en: Leaves tiny, opposite, evergreen, on mat-forming twigs
  - organ: flower
    de: Blüten offen glockig, mit nur fünf Staubblättern
    en: Flowers openly bell-shaped, with only five stamens
