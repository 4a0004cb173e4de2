id: 369
scientific_name: Hypericum maculatum
author: Crantz
synonyms: []
common_names:
  de: Kanten-Hartheu
  de_ch: Geflecktes Johanniskraut
  en: Imperforate St John's-wort
levels: [BRONZE, SILVER]
height_cm: [20, 60]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Enthält Hypericin, das die Haut von Mensch und Weidetieren lichtempfindlich macht.
  en: Contains hypericin, which makes the skin of people and livestock sensitive to light.
key_features:
  - organ: stem
    de: Stängel hohl, mit vier feinen, ungeflügelten Kanten
    en: Stem hollow, with four fine, unwinged ridges
  - organ: flower
    de: Kelchblätter stumpf; Kronblätter auf der Fläche schwarz gezeichnet
    en: Sepals blunt; petals marked black across the surface
morphology:
  de: >-
    Die kahle Staude trägt sitzende, breit elliptische Blattpaare. Im Gegenlicht zeigen diese
    ein dichtes, helles Adernetz, aber keine oder nur wenige durchscheinende Punkte. Die goldgelben,
    2–2,5 cm breiten Blüten stehen in einer wenig ausladenden Rispe. Ihre ganzrandigen Kronblätter
    sind mit dunklen Punkten und Strichen übersät.
  en: >-
    This hairless perennial bears pairs of sessile, broadly elliptic leaves. Held to the light,
    they show a dense pale network of veins but few or no translucent dots. The golden flowers,
    2–2.5 cm wide, stand in a rather narrow panicle. Their entire petals are sprinkled with dark
    dots and dashes.
facts:
  de: >-
    In mageren, frischen Bergwiesen, Borstgrasweiden und Hochstaudenfluren ersetzt es das Echte
    Johanniskraut, mit dem es auch Bastarde bildet. Maculatum, gefleckt, bezieht sich auf die
    Kronblätter und nicht auf das Laub.
  en: >-
    In moist, unimproved mountain meadows, mat-grass pastures and tall-herb stands it replaces
    Perforate St John's-wort, with which it also hybridises. Maculatum, spotted, refers to the
    petals and not to the foliage.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [panicle, corymb]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [spotted]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [three]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [elliptic, ovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [meadow, tall_herbs, alpine_grassland]
  altitude: [montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [acidic, neutral]
  light: [sun]
