id: 636
scientific_name: Rumex scutatus
author: L.
synonyms: []
common_names:
  de: Schild-Ampfer
  de_ch: Schildblättriger Ampfer
  en: French Sorrel
levels: [L2, L3]
height_cm: [20, 50]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: >-
  Only slight irritation from oxalic acid is listed, which does not make it a poisonous plant.
key_features:
  - organ: leaf
    de: Blätter blaugrün, spießförmig, etwa so breit wie lang
    en: Leaves blue-green, spear-shaped, about as wide as long
  - organ: habit
    de: Buschig aufsteigend im Geröll
    en: Bushy and ascending on scree
morphology:
  de: >-
    Die zahlreichen dünnen, am Grund verholzenden Stängel steigen bogig auf. Ihre lang gestielten,
    meist blaugrün bereiften Blätter sind rundlich spießförmig und über den abstehenden Ecken
    oft geigenartig eingebuchtet. Die lockere Rispe trägt nur wenige Blüten je Quirl. Die häutigen,
    rundlichen Fruchtklappen sind rötlich, ganzrandig und schwielenlos.
  en: >-
    Numerous thin stems, woody at the base, curve upwards. Their long-stalked, usually glaucous
    leaves are roundly spear-shaped and often waisted like a fiddle above the spreading lobes.
    The loose panicle has only a few flowers in each whorl. The papery, rounded valves are reddish,
    entire and without warts.
facts:
  de: >-
    Scutum ist der römische Schild. Mit langen, biegsamen Trieben durchzieht die Art sonnige Schutthalden;
    außerhalb der Gebirge wächst sie als alte Gartenpflanze an Burg- und Weinbergmauern.
  en: >-
    Scutum is the Roman shield. With long, flexible shoots the species threads through sunny screes;
    away from the mountains it survives as an old garden plant on castle and vineyard walls.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, red]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  stamen_count: [six]
  flower_sex: [bisexual, monoecious]
  leaf_arrangement: [alternate]
  leaf_shape: [arrow, triangular]
  leaf_division: [simple]
  foliage_type: [arrow_like, rounded]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [eared]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [fleshy]
  basal_rosette: [absent]
  stipules: [sheath]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [nut]
  fruit_shape: [three_sided]
  fruit_appendage: [wing]
  habitat: [scree, rock]
  altitude: [montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous, neutral]
  light: [sun]
