id: 611
scientific_name: Ranunculus sceleratus
author: L.
synonyms: []
common_names:
  de: Gift-Hahnenfuß
  de_ch: Gift-Hahnenfuss
  en: Celery-leaved Buttercup
levels: [SILVER]
height_cm: [15, 60]
flowering_months: [5, 9]
red_list:
  ch: VU
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Stark giftig und blasenziehend; junge Pflanzen ähneln Sellerie und wachsen mitunter neben
    Brunnenkresse.
  en: >-
    Highly poisonous and blistering; young plants resemble celery and sometimes grow beside Water-cress.
key_features:
  - organ: fruit
    de: Walzliches Köpfchen aus sehr vielen winzigen Nüsschen
    en: Cylindrical head of very many tiny achenes
  - organ: flower
    de: Blüten klein, blassgelb, Kelch zurückgeschlagen
    en: Flowers small, pale yellow, sepals reflexed
morphology:
  de: >-
    Einjährige, fast kahle Pflanze mit dickem, hohlem, gerieftem Stängel. Die glänzenden, etwas
    fleischigen Blätter sind drei- bis fünfteilig und stumpf gelappt. Die vielen blassgelben Blüten
    bleiben unter einem Zentimeter; ihre Kronblätter überragen den zurückgeschlagenen Kelch kaum.
    Der Blütenboden wächst zu einem walzlichen Fruchtköpfchen heran.
  en: >-
    An almost hairless annual with a thick, hollow, grooved stem. The shiny, somewhat fleshy leaves
    are cut into three to five bluntly lobed parts. The many pale yellow flowers are under a centimetre
    wide, their petals scarcely exceeding the reflexed sepals. The receptacle grows into a cylindrical
    fruiting head.
facts:
  de: >-
    Sceleratus bedeutet «verbrecherisch»: Die Art gilt als giftigster heimischer Hahnenfuß. Sie
    keimt auf trockenfallendem, sehr nährstoffreichem Schlamm, wohin Wasservögel ihre winzigen
    Früchtchen an den Füßen tragen.
  en: >-
    Sceleratus means 'wicked', and it counts as the most poisonous native buttercup. It germinates
    on exposed, very nutrient-rich mud, to which waterfowl carry its tiny achenes on their feet.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [fibrous]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [reflexed]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [kidney]
  leaf_division: [palmately_divided]
  foliage_type: [hand_like]
  leaf_margin: [crenate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked, sessile]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [fleshy]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene_cluster]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [water]
  altitude: [colline]
  soil_moisture: [wet]
  soil_reaction: [neutral]
  light: [sun]
